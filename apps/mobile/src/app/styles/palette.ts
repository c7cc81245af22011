const light = {
  background: '#FFFFFF',
  card: '#FFFFFF',
  ground: '#F3F5F6',
  fill: '#F3F5F6',
  divider: '#E6E9EB',
  outline: '#DADFE2',
  text: '#16191C',
  secondaryText: '#626A72',
  idleIcon: '#8A939B',
  accent: '#007C78',
  onAccent: '#FFFFFF',
  accentTint: '#E6F6F5',
  destructive: '#D42A3F',
  urgent: '#D42A3F',
  onUrgent: '#FFFFFF',
  soon: '#FFE3A8',
  onSoon: '#7A4A00',
  soonDot: '#C77C00',
  pressed: '#16191C14',
  scrim: '#00000073',
  toast: '#2B2F33',
  onToast: '#FFFFFF',
  toastAction: '#6FE0D8',
  knob: '#FFFFFF',
  viewer: '#000000',
  onViewer: '#FFFFFF',
  viewerControl: '#262626E6',
};

export type ColorRole = keyof typeof light;
export type Colors = Record<ColorRole, string>;

const dark: Colors = {
  ...light,
  background: '#1E2124',
  card: '#2B2F33',
  ground: '#16181A',
  fill: '#2B2F33',
  divider: '#363B40',
  outline: '#4A5157',
  text: '#F2F4F5',
  secondaryText: '#A3ABB2',
  idleIcon: '#7C858D',
  accent: '#45CFC6',
  onAccent: '#08201F',
  accentTint: '#163836',
  destructive: '#FF8794',
  soon: '#4A3508',
  onSoon: '#FFD27A',
  soonDot: '#FFD27A',
  pressed: '#FFFFFF14',
  scrim: '#00000099',
  toast: '#41474D',
};

export const palette = { light, dark };
export type Scheme = keyof typeof palette;
