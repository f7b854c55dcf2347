/** Shared by the Logo component and the script that renders the app icons. */
export const logoGeometry = {
  size: 72,
  cornerRadius: 20,
  strokeWidth: 4.6,
  path: 'M18.5 24.5H38.5M28.5 24.5V48.5M41.5 35Q45.5 40.5 41.5 46M49.5 29.5Q57.5 40.5 49.5 51.5',
};
