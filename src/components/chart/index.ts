// Code that also runs without React Native imports the geometry modules by path.
export * from './accessibilityActions';
export * from './ChartCanvas';
export * from './ChartPane';
export * from './DateAxis';
export * from './useLayoutSize';
