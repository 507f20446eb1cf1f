export { ProjectExportScreen as default } from '../../../../components/reports/ProjectExportScreen';
