/** One dark palette in both appearances, so that the menu is never mistaken for the product. */
export const DEV_MENU_COLORS = {
  background: '#14161b',
  control: '#2a2d34',
  text: '#e9ebef',
  textSecondary: '#a2a9b5',
  accent: '#8ab4f8',
  error: '#f58e85',
};
