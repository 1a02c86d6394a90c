export { LayoutEditor as default } from '@/components/layout-editor/LayoutEditor';
