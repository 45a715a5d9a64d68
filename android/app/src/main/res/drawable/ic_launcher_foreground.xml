<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <group android:scaleX="1.125" android:scaleY="1.125" android:translateX="18" android:translateY="18">
        <path android:fillColor="@color/icon_foreground" android:pathData="M21 14h22c4 6 5.5 12 5.5 18S47 44 43 50H21c-4-6-5.5-12-5.5-18S17 20 21 14z" />
        <path android:strokeColor="@color/icon_background" android:strokeWidth="2.5" android:pathData="M15 22h34M15 42h34" />
        <path android:strokeColor="@color/icon_background" android:strokeWidth="3" android:strokeLineCap="round" android:strokeLineJoin="round" android:pathData="M22 36l7-6 5 4 8-6" />
    </group>
</vector>
