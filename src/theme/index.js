const sharedColors = {
  primary: '#2563eb',
  onPrimary: '#ffffff',
  transmitting: '#ff6b35',
  onTransmitting: '#000000',
  warningFill: '#ffc107',
  onWarningFill: '#000000',
  scrim: '#000000',
  qrBackground: '#ffffff',
  qrForeground: '#000000',
};

export const darkColors = {
  ...sharedColors,
  background: '#000000',
  surface: '#1a1a1a',
  raised: '#2b2b2b',
  border: '#383838',
  text: '#ffffff',
  secondaryText: '#aaaaaa',
  accent: '#5b9bf8',
  accentTint: '#16233b',
  success: '#5cc761',
  successTint: '#14291a',
  warning: '#ffc107',
  warningTint: '#33280a',
  danger: '#ff6b74',
  dangerTint: '#3a1417',
};

export const lightColors = {
  ...sharedColors,
  background: '#f0f2f5',
  surface: '#ffffff',
  raised: '#e9ecef',
  border: '#d5d9de',
  text: '#111111',
  secondaryText: '#5a6068',
  accent: '#1d57d0',
  accentTint: '#e1ebfd',
  success: '#1d7324',
  successTint: '#e0f3e1',
  warning: '#855d00',
  warningTint: '#fff3cd',
  danger: '#c82333',
  dangerTint: '#fde4e6',
};

/** Pairs of colour token names, each with a contrast of at least 4.5:1. */
export const tones = {
  neutral: {foreground: 'secondaryText', background: 'raised'},
  accent: {foreground: 'accent', background: 'accentTint'},
  success: {foreground: 'success', background: 'successTint'},
  warning: {foreground: 'warning', background: 'warningTint'},
  danger: {foreground: 'danger', background: 'dangerTint'},
  primary: {foreground: 'onPrimary', background: 'primary'},
  transmitting: {foreground: 'onTransmitting', background: 'transmitting'},
};

/** Backgrounds for `onPrimary` text. */
export const avatarColors = [
  '#7c4dcc',
  '#0f7b8a',
  '#b4468a',
  '#54707d',
  '#3565c9',
  '#8a6516',
  '#a14d4d',
];

export const fonts = {
  regular: 'Barlow-Regular',
  medium: 'Barlow-Medium',
  semiBold: 'Barlow-SemiBold',
  bold: 'Barlow-Bold',
};

export const MAX_FONT_SCALE = 2;

/** `maxScale` caps the system font scale for text that is already large. */
export const textVariants = {
  display: {fontFamily: fonts.bold, size: 44, lineHeight: 52, maxScale: 1},
  title: {fontFamily: fonts.bold, size: 28, lineHeight: 34, maxScale: 1.25},
  heading: {fontFamily: fonts.bold, size: 24, lineHeight: 30, maxScale: 1.5},
  cardTitle: {fontFamily: fonts.semiBold, size: 20, lineHeight: 25},
  bodyStrong: {fontFamily: fonts.semiBold, size: 17, lineHeight: 22},
  body: {fontFamily: fonts.regular, size: 17, lineHeight: 23},
  secondaryStrong: {fontFamily: fonts.semiBold, size: 15, lineHeight: 20},
  secondary: {fontFamily: fonts.regular, size: 15, lineHeight: 20},
  label: {fontFamily: fonts.semiBold, size: 13, lineHeight: 17},
  caption: {fontFamily: fonts.medium, size: 13, lineHeight: 17},
};

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24};

export const radii = {button: 16, card: 20, panel: 32, round: 999};

export const opacities = {pressed: 0.55, disabled: 0.45};

export const sizes = {control: 48, button: 56, rideControl: 64, content: 720};
