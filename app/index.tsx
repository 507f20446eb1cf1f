import { EmptyHome } from '../components/home/EmptyHome';
import { HomeScreen } from '../components/home/HomeScreen';
import { useAppSelector } from '../contexts/store/hooks';

export default function HomeRoute() {
  const isEmpty = useAppSelector(
    ({ records }) => records.projects.length === 0 && records.groups.length === 0,
  );
  return isEmpty ? <EmptyHome /> : <HomeScreen />;
}
