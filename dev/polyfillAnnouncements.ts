import { AccessibilityInfo } from 'react-native';

// react-native-web has `announceForAccessibility`, but not its variant with options.
AccessibilityInfo.announceForAccessibilityWithOptions ??=
  AccessibilityInfo.announceForAccessibility;
