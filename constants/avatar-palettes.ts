export const AVATAR_PALETTES = [
  { gradientStart: '#FFE3A1', gradientEnd: '#FFC660', motif: '#F2A132', initial: '#4A2700' },
  { gradientStart: '#FFD6BF', gradientEnd: '#FFAE8A', motif: '#F58A62', initial: '#541A05' },
  { gradientStart: '#FFD6E0', gradientEnd: '#FBA9C0', motif: '#EE86A6', initial: '#560F2D' },
  { gradientStart: '#E9DBFF', gradientEnd: '#CBB2FA', motif: '#B094F0', initial: '#2F1670' },
  { gradientStart: '#D3E7FF', gradientEnd: '#A3C8F7', motif: '#7FADEB', initial: '#0F2C5C' },
  { gradientStart: '#C9F1E6', gradientEnd: '#8FDAC8', motif: '#5FC0AC', initial: '#063B35' },
  { gradientStart: '#E8F1BC', gradientEnd: '#C6DC88', motif: '#A2C25F', initial: '#28380A' },
  { gradientStart: '#F8D9F4', gradientEnd: '#E6ADE2', motif: '#D28BD0', initial: '#4A124D' },
] as const;
