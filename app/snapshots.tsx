export { SnapshotsScreen as default } from '../components/backup/SnapshotsScreen';
