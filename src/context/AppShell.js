export { default } from '../components/layout/AppShell';
