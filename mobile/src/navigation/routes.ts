export type TabRoutes = {
  Calculator: undefined;
  Settings: undefined;
};
