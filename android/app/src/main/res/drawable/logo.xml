<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="64dp" android:height="64dp" android:viewportWidth="64" android:viewportHeight="64">
    <path android:fillColor="@color/icon_background" android:pathData="M18 0h28a18 18 0 0 1 18 18v28a18 18 0 0 1 -18 18H18A18 18 0 0 1 0 46V18A18 18 0 0 1 18 0z" />
    <path android:fillColor="@color/icon_foreground" android:pathData="M21 14h22c4 6 5.5 12 5.5 18S47 44 43 50H21c-4-6-5.5-12-5.5-18S17 20 21 14z" />
    <path android:strokeColor="@color/icon_background" android:strokeWidth="2.5" android:pathData="M15 22h34M15 42h34" />
    <path android:strokeColor="@color/icon_background" android:strokeWidth="3" android:strokeLineCap="round" android:strokeLineJoin="round" android:pathData="M22 36l7-6 5 4 8-6" />
</vector>
