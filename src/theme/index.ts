export * from './motion';
export * from './ThemeProvider';
export * from './tokens';
export * from './typography';
export * from './useBreakpoint';
