const light = {
  background: '#F4F6F8',
  card: '#FFFFFF',
  divider: '#E3E7EC',
  inputBorder: '#CBD2DB',
  color: '#141B26',
  secondaryText: '#5A6472',
  placeholderText: '#6E7785',
  headerStart: '#1D3C74',
  headerEnd: '#0F2244',
  primary: '#087F4F',
  primaryTint: '#E9F8F0',
  onPrimary: '#FFFFFF',
  warning: '#9A5800',
  warningTint: '#FFF3DF',
  error: '#C2332B',
  errorTint: '#FDECEA',
  info: '#2856A8',
  infoTint: '#EAF0FC',
  accent: '#6B3FB0',
  accentTint: '#F1EBFB',
  neutral: '#5A6472',
  neutralTint: '#ECEFF3',
  switchThumb: '#FFFFFF',
  scrim: 'rgba(9, 16, 28, 0.55)',
  shadow: 'rgba(20, 27, 38, 0.07)',
};

const dark = {
  background: '#0D131C',
  card: '#18212E',
  divider: '#2A3546',
  inputBorder: '#46546A',
  color: '#EEF2F7',
  secondaryText: '#A3AFC0',
  placeholderText: '#8793A5',
  headerStart: '#1A3566',
  headerEnd: '#12264A',
  primary: '#3DDC97',
  primaryTint: '#123527',
  onPrimary: '#071F15',
  warning: '#F5B95A',
  warningTint: '#382B13',
  error: '#FF948C',
  errorTint: '#40201F',
  info: '#94B8FF',
  infoTint: '#1A2B4A',
  accent: '#C9ACF8',
  accentTint: '#2E2247',
  neutral: '#A3AFC0',
  neutralTint: '#253041',
  switchThumb: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.3)',
};

const NAVY_OVERRIDES = {
  card: 'rgba(255, 255, 255, 0.1)',
  divider: 'rgba(255, 255, 255, 0.2)',
  color: '#FFFFFF',
  secondaryText: '#C9D4EA',
  primary: dark.primary,
  onPrimary: dark.onPrimary,
  primaryTint: dark.primaryTint,
  warning: dark.warning,
  warningTint: dark.warningTint,
  accent: dark.accent,
  accentTint: dark.accentTint,
  neutral: '#FFFFFF',
  neutralTint: 'rgba(255, 255, 255, 0.14)',
};

/** `<Theme name="navy">` selects the sub-theme for content on the header gradient. */
export const THEMES = {
  light,
  dark,
  light_navy: { ...light, ...NAVY_OVERRIDES, background: light.headerStart },
  dark_navy: { ...dark, ...NAVY_OVERRIDES, background: dark.headerStart },
};

/**
 * Each tone has a foreground colour, `$<tone>`, and a background colour, `$<tone>Tint`.
 *
 * @typedef {'primary' | 'warning' | 'error' | 'info' | 'accent' | 'neutral'} Tone
 */
