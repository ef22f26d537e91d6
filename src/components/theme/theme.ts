import { MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { sm: 8, md: 16, lg: 24, sheet: 28, pill: 999 } as const;
export const TOUCH_TARGET = 48;
export const MAX_CONTENT_WIDTH = 640;

export type Tone =
  | 'primary'
  | 'neutral'
  | 'caution'
  | 'error'
  | 'blue'
  | 'green'
  | 'violet'
  | 'clay'
  | 'rose'
  | 'cyan'
  | 'olive';

export interface Tint {
  ground: string;
  ink: string;
}

export interface AppTheme extends MD3Theme {
  tints: Record<Tone, Tint>;
  /** Strong colours for the parts of a bar. */
  bars: Record<Tone, string>;
}

export const lightTheme: AppTheme = {
  ...MD3LightTheme,
  colors: {
    ...MD3LightTheme.colors,
    primary: '#006A60',
    onPrimary: '#FFFFFF',
    secondaryContainer: '#CCE8E2',
    onSecondaryContainer: '#05201C',
    background: '#EFF5F2',
    onBackground: '#161D1C',
    surface: '#FFFFFF',
    onSurface: '#161D1C',
    surfaceVariant: '#DAE5E1',
    onSurfaceVariant: '#3F4947',
    outline: '#6F7977',
    outlineVariant: '#D5DFDC',
    error: '#BA1A1A',
    onError: '#FFFFFF',
    inverseSurface: '#2B3230',
    inverseOnSurface: '#ECF2EF',
    backdrop: 'rgba(0, 0, 0, 0.4)',
  },
  tints: {
    primary: { ground: '#CCE8E2', ink: '#004F47' },
    neutral: { ground: '#E0E9E6', ink: '#2F3937' },
    caution: { ground: '#FFEFC9', ink: '#6B4E00' },
    error: { ground: '#FFDAD6', ink: '#8C0009' },
    blue: { ground: '#D6E6FF', ink: '#17477F' },
    green: { ground: '#D3EEC4', ink: '#28511B' },
    violet: { ground: '#EBDDFF', ink: '#523A80' },
    clay: { ground: '#FFDDCB', ink: '#743512' },
    rose: { ground: '#FFD9E4', ink: '#7B2949' },
    cyan: { ground: '#C4ECF7', ink: '#004E5C' },
    olive: { ground: '#E9E8B0', ink: '#4A4A00' },
  },
  bars: {
    primary: '#00897B',
    neutral: '#8A9693',
    caution: '#D99A00',
    error: '#BA1A1A',
    blue: '#3B78D8',
    green: '#4C9A3A',
    violet: '#8560D0',
    clay: '#D9702F',
    rose: '#D6457C',
    cyan: '#1AA3BF',
    olive: '#9A9A1E',
  },
};

export const darkTheme: AppTheme = {
  ...MD3DarkTheme,
  colors: {
    ...MD3DarkTheme.colors,
    primary: '#82D5C8',
    onPrimary: '#003731',
    secondaryContainer: '#334B47',
    onSecondaryContainer: '#CCE8E2',
    background: '#0E1513',
    onBackground: '#DDE4E1',
    surface: '#1B2321',
    onSurface: '#DDE4E1',
    surfaceVariant: '#37413F',
    onSurfaceVariant: '#BEC9C6',
    outline: '#899390',
    outlineVariant: '#333D3B',
    error: '#FFB4AB',
    onError: '#690005',
    inverseSurface: '#DDE4E1',
    inverseOnSurface: '#2B3230',
    backdrop: 'rgba(0, 0, 0, 0.6)',
  },
  tints: {
    primary: { ground: '#17463F', ink: '#9EF2E4' },
    neutral: { ground: '#2A3331', ink: '#D3DDDA' },
    caution: { ground: '#3D2F06', ink: '#FFDF9A' },
    error: { ground: '#5C1A16', ink: '#FFDAD6' },
    blue: { ground: '#1C3A5E', ink: '#C6DBFF' },
    green: { ground: '#27421E', ink: '#C2EBAF' },
    violet: { ground: '#413262', ink: '#E5D4FF' },
    clay: { ground: '#57301A', ink: '#FFD3BB' },
    rose: { ground: '#5A2338', ink: '#FFD0DE' },
    cyan: { ground: '#0F414C', ink: '#B3E9F7' },
    olive: { ground: '#3E3E10', ink: '#E6E59E' },
  },
  bars: {
    primary: '#5CC4B5',
    neutral: '#7C8885',
    caution: '#F0BE4A',
    error: '#FFB4AB',
    blue: '#7FAEF7',
    green: '#86CC72',
    violet: '#B69BF2',
    clay: '#F5A26F',
    rose: '#F286AE',
    cyan: '#62CCE3',
    olive: '#C9C95A',
  },
};

export const useAppTheme = (): AppTheme => useTheme<AppTheme>();
