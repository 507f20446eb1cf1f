import { THEME_PREFERENCE } from '../../contexts/ThemeContext';
import { usePreference } from '../../contexts/usePreference';
import { SegmentedControl } from '../ui/SegmentedControl';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function ThemeControl() {
  const [theme, setTheme] = usePreference(THEME_PREFERENCE);
  return (
    <SegmentedControl label="Theme" options={THEME_OPTIONS} value={theme} onChange={setTheme} />
  );
}
