import { StyleSheet } from 'react-native';

/** Lets touches reach what is behind: past a view but not its children, or past both. On web this must be a StyleSheet. */
export const passThrough = StyleSheet.create({ self: { pointerEvents: 'box-none' }, all: { pointerEvents: 'none' } });
