import { useNavigation, useRouter } from 'expo-router';

/** Returns a function that closes the current screen. After a deep link it opens the Ideas list. */
export function useGoBack(): () => void {
  const router = useRouter();
  const navigation = useNavigation();

  return () => {
    // A second tap during the closing animation must not close the screen below.
    if (!navigation.isFocused()) {
      return;
    }
    if (router.canGoBack()) {
      router.back();
    } else {
      router.replace('/');
    }
  };
}
