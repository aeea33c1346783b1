export { NotFoundScreen as default } from '@/components/layouts/NotFoundScreen';
