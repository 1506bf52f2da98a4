<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="72"
    android:viewportHeight="72">
    <group android:translateX="-12" android:translateY="-11">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M48,21 L19,46 H27 V73 H69 V46 H77 Z M35.88,55.12 L43.38,62.62 A3,3 0 0 0 47.76,62.47 L61.26,46.97 A3,3 0 0 0 56.74,43.03 L45.35,56.11 L40.12,50.88 A3,3 0 0 0 35.88,55.12 Z" />
        <path
            android:pathData="M48,21 L19,46 H27 V73 H69 V46 H77 Z"
            android:strokeColor="#FFFFFF"
            android:strokeLineJoin="round"
            android:strokeWidth="6" />
    </group>
</vector>
