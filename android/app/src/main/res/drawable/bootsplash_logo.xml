<?xml version="1.0" encoding="utf-8"?>
<!-- The path comes from src/assets/icon/icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="216"
    android:viewportHeight="216">
    <group android:translateX="54" android:translateY="54">
        <path android:fillColor="@color/accent" android:fillType="evenOdd" android:pathData="M51.68 24.9Q54 23 56.32 24.9L68.57 34.92Q70.5 36.5 70.5 39L70.5 51Q70.5 56 65.5 56L60.5 56Q58.5 56 58.5 58L58.5 63Q58.5 64 59.5 64L64.4 64Q66 64 66 65.6L66 68.4Q66 70 64.4 70L59.5 70Q58.5 70 58.5 71L58.5 73Q58.5 74 59.5 74L64.4 74Q66 74 66 75.6L66 78.4Q66 80 64.4 80L59.5 80Q58.5 80 58.5 81L58.5 82Q58.5 85 55.5 85L52.5 85Q49.5 85 49.5 82L49.5 58Q49.5 56 47.5 56L42.5 56Q37.5 56 37.5 51L37.5 39Q37.5 36.5 39.43 34.92ZM48 42a6 6 0 1 0 12 0a6 6 0 1 0 -12 0Z" />
    </group>
</vector>
