export { MemberLayout as default } from '@/modules/shell/screens/MemberLayout';

// A link opened from a cold start has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };
