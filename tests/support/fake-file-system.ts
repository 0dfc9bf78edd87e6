// A fake of expo-file-system.

/** File contents by URI. */
export const fakeFiles = new Map();

class FakeEntry {
  constructor(parent, name) {
    this.uri = name ? `${parent.uri}/${name}` : parent;
  }
  listUris() {
    return [...fakeFiles.keys()].filter((uri) => uri.startsWith(this.uri));
  }
  get exists() {
    return this.listUris().length > 0;
  }
  create({ overwrite }) {
    if (this.exists && !overwrite) throw new Error(`${this.uri} already exists`);
  }
  write(content) {
    fakeFiles.set(this.uri, content);
  }
  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    for (const uri of this.listUris()) fakeFiles.delete(uri);
  }
}

export { FakeEntry as Directory, FakeEntry as File };
export const Paths = { cache: { uri: 'file:///cache' } };
