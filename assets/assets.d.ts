// Metro resolves an imported asset to its numeric id in the asset registry.
declare module '*.png' {
  const assetId: number;
  export default assetId;
}

declare module '*.webp' {
  export { default } from '*.png';
}

declare module '*.ttf' {
  export { default } from '*.png';
}

declare module '*.svg' {
  export { default } from '*.png';
}
