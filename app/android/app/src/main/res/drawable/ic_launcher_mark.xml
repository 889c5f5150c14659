<?xml version="1.0" encoding="utf-8"?>
<!-- The mark of web/icon.svg, inside the safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <group android:translateX="8" android:translateY="8">
        <path
            android:pathData="M6,16c2.5,-8 5.5,-8 8,0s5.5,8 8,0"
            android:strokeColor="#22d3ee"
            android:strokeLineCap="round"
            android:strokeWidth="2.75" />
        <path
            android:fillColor="#ffffff"
            android:pathData="M22.75,10.5a2.25,2.25 0,1 0,4.5 0a2.25,2.25 0,1 0,-4.5 0" />
    </group>
</vector>
