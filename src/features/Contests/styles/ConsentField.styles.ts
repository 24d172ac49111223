import {StyleSheet} from 'react-native-unistyles';

export const styles = StyleSheet.create({label: {flex: 1}});
