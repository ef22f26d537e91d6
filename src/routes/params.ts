export type TabParams = {
  Dashboard: undefined;
  Clean: undefined;
};

export type StackParams = {
  Onboarding: undefined;
  Tabs: undefined;
  Permissions: undefined;
  Settings: undefined;
  History: undefined;
  Report: { recordId: string };
};
