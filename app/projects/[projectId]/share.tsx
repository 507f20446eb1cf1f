export { ShareProjectScreen as default } from '../../../components/backup/ShareProjectScreen';
