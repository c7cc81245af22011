<resources>
    <!-- From API 31 the system shows a splash screen of its own before the window. -->
    <style name="AppTheme.Launch" parent="AppTheme.LaunchBase">
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/launch_logo</item>
        <item name="android:windowSplashScreenBackground">@color/background</item>
    </style>
</resources>
