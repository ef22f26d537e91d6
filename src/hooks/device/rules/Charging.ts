export type Charging = 'charging' | 'full' | 'discharging';
