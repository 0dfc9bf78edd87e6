export { TabsLayout as default } from '@/components/app/tabs-layout';
