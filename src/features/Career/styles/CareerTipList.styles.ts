import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create({card: {gap: 10, padding: 14}});
