export { MergeScreen as default } from '../../../components/merge/MergeScreen';
