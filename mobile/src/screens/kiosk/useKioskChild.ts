import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import type { Child } from '../../domain/entities';
import { useActiveChildren } from '../../queries/children';

/** Returns the child of a kiosk screen, and goes to the picker when another device archives or deletes them. */
export function useKioskChild(childId: string): Child | undefined {
  const navigation = useNavigation();
  const child = useActiveChildren().find(({ id }) => id === childId);

  useEffect(() => {
    if (!child) navigation.dispatch(StackActions.popTo('ProfilePicker'));
  }, [child, navigation]);

  return child;
}
