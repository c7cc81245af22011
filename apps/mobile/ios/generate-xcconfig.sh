#!/bin/sh
# Exposes the values in ../.env to Xcode's build settings and to Info.plist.
set -e
cd "$(dirname "$0")"
ruby ../../../node_modules/react-native-config/ios/ReactNativeConfig/BuildXCConfig.rb .. Generated.xcconfig
