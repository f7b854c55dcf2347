/** Shared by the Logo component and the script that renders the app icons. */
export const logoGeometry = {
  size: 72,
  cornerRadius: 20,
  strokeWidth: 5,
  path: 'M19 25H39M29 25V49M41.5 35.5Q45.5 41 41.5 46.5M49 30Q57 41 49 52',
};
