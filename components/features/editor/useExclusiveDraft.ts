import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';

import type { RootScreenProps, RootStackParamList } from '@/types/navigation';

/**
 * A share or a link can open a second Editor above the first. This closes any other Editor of `draftId`, whose
 * next autosave would otherwise overwrite the newer content.
 */
export function useExclusiveDraft(draftId: string): void {
  const navigation = useNavigation<RootScreenProps<'Editor'>['navigation']>();
  const { key: ownKey } = useRoute();

  useEffect(() => {
    const state = navigation.getState();
    const routes = state.routes.filter(
      ({ key, name, params }) =>
        key === ownKey || name !== 'Editor' || (params as RootStackParamList['Editor'])?.draftId !== draftId,
    );
    if (routes.length < state.routes.length) {
      navigation.dispatch(CommonActions.reset({ ...state, routes, index: routes.length - 1 }));
    }
    navigation.setParams({ draftId });
  }, [draftId, navigation, ownKey]);
}
