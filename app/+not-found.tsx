export { NotFoundScreen as default } from '@/components/app/not-found-screen';
