<resources>
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/launch_pin</item>
        <item name="android:windowSplashScreenBackground">@color/surface</item>
    </style>
</resources>
