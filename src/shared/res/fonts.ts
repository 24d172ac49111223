// The package's index would bundle all twelve Kufam files.
import kufamSemiBold from '@expo-google-fonts/kufam/Kufam_600SemiBold.ttf';
import kufamBold from '@expo-google-fonts/kufam/Kufam_700Bold.ttf';
import materialDesignIcons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';

export const fontSources = {
  'Kufam-SemiBold': kufamSemiBold,
  'Kufam-Bold': kufamBold,
  MaterialDesignIcons: materialDesignIcons,
};
