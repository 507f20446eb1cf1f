export { IdfsScreen as default } from '../../../../components/idfs/IdfsScreen';
