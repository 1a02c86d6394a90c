export { Calculator as default } from '@/components/calculator/Calculator';
