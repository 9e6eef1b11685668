import { useNavigation } from '@react-navigation/native';
import type { ScreenProps } from '@/features/common/routes';

export const useListNavigation = (): ScreenProps<'Tabs'>['navigation'] => useNavigation();
