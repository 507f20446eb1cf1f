export { DropListScreen as default } from '../../../../components/dropList/DropListScreen';
