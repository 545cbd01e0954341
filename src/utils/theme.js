import {Appearance} from 'react-native';
import {MD3DarkTheme, MD3LightTheme} from 'react-native-paper';

// The colour scheme is read once at launch, so that style sheets stay static.
const isDark = Appearance.getColorScheme() === 'dark';
const selectColor = (light, dark) => (isDark ? dark : light);

export const colors = {
  primary: selectColor('#1A1C22', '#3B4050'),
  onPrimary: '#FFFFFF',
  onPrimaryMuted: '#E2E8F0',
  onPrimaryFill: 'rgba(255, 255, 255, 0.15)',
  onPrimaryHover: 'rgba(255, 255, 255, 0.07)',
  onMenuMuted: '#A9B4C6',
  headerStart: '#1A1C22',
  headerEnd: selectColor('#5A5C6A', '#3B4050'),
  background: selectColor('#F3F4F6', '#101216'),
  surface: selectColor('#FFFFFF', '#1D2027'),
  inset: selectColor('#F8FAFC', '#262A33'),
  border: selectColor('#E2E8F0', '#343946'),
  fieldBorder: selectColor('#8793A6', '#737D90'),
  text: selectColor('#1E293B', '#F1F5F9'),
  muted: selectColor('#556277', '#A9B4C6'),
  emphasis: selectColor('#1A1C22', '#F1F5F9'),
  selection: selectColor('#EFF6FF', '#1B2740'),
  urgent: '#B91C1C',
  scrim: 'rgba(0, 0, 0, 0.45)',
};

/** `text` on `fill` has a contrast of at least 4.5. `accent` is for bars, borders and charts. */
export const tones = {
  success: {
    accent: '#10B981',
    fill: selectColor('#D1FAE5', '#0B3B2E'),
    text: selectColor('#065F46', '#A7F3D0'),
  },
  danger: {
    accent: '#EF4444',
    fill: selectColor('#FEE2E2', '#4C1719'),
    text: selectColor('#991B1B', '#FECACA'),
  },
  warning: {
    accent: '#F59E0B',
    fill: selectColor('#FEF3C7', '#45300A'),
    text: selectColor('#92400E', '#FDE68A'),
  },
  info: {
    accent: '#3B82F6',
    fill: selectColor('#DBEAFE', '#172E5C'),
    text: selectColor('#1E40AF', '#BFDBFE'),
  },
  neutral: {
    accent: '#94A3B8',
    fill: colors.border,
    text: selectColor('#334155', '#E2E8F0'),
  },
};

export const metrics = {
  gutter: 16,
  gap: 10,
  touchTarget: 48,
  fieldHeight: 52,
  contentWidth: 760,
  wideContentWidth: 1680,
  wideWindowWidth: 1024,
  wideGutter: 20,
  largeWindowWidth: 1280,
  menuWidth: 224,
  // For a mouse in a wide window.
  denseControlHeight: 34,
  denseRowHeight: 36,
};

export const typography = {
  display: {fontSize: 40, fontWeight: '700'},
  title: {fontSize: 24, fontWeight: '700'},
  section: {fontSize: 18, fontWeight: '700'},
  strong: {fontSize: 16, fontWeight: '700'},
  body: {fontSize: 14},
  caption: {fontSize: 13, color: colors.muted},
  label: {fontSize: 12, fontWeight: '600', color: colors.muted},
};

const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;

const accentRoles = ['Primary', 'Secondary', 'Tertiary'].flatMap(role => [
  [role.toLowerCase(), colors.emphasis],
  [`on${role}`, colors.surface],
  [`${role.toLowerCase()}Container`, colors.border],
  [`on${role}Container`, colors.text],
]);

export const paperTheme = {
  ...baseTheme,
  colors: {
    ...baseTheme.colors,
    ...Object.fromEntries(accentRoles),
    background: colors.background,
    onBackground: colors.text,
    surface: colors.surface,
    onSurface: colors.text,
    surfaceVariant: colors.inset,
    onSurfaceVariant: colors.text,
    inversePrimary: colors.border,
    outline: colors.fieldBorder,
    outlineVariant: colors.border,
    error: tones.danger.text,
    backdrop: colors.scrim,
    elevation: {
      level0: 'transparent',
      ...Object.fromEntries(
        [1, 2, 3, 4, 5].map(level => [`level${level}`, colors.surface]),
      ),
    },
  },
};
