export { CrashScreen as ErrorBoundary } from '@/modules/shell/screens/CrashScreen';
export { RootLayout as default } from '@/modules/shell/screens/RootLayout';
