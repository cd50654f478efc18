export { AppRoot as default } from '@/components/shell/AppRoot';
export { CrashScreen as ErrorBoundary } from '@/screens/lost/CrashScreen';
