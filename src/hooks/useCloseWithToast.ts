import { useNavigation } from '@react-navigation/native';

import { useToast } from '../components/states/Toast';

/** Returns a function that goes back and confirms with `message`. */
export function useCloseWithToast(message: string): () => void {
  const navigation = useNavigation();
  const showToast = useToast();

  return () => {
    showToast({ message });
    navigation.goBack();
  };
}
