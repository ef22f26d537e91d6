<!-- A storage ring with a quarter freed, around a sparkle. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M76,54 A22,22 0 1 1 54,32"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="7" />
    <path
        android:fillColor="#9EF2E4"
        android:pathData="M54,42 Q56,52 66,54 Q56,56 54,66 Q52,56 42,54 Q52,52 54,42 Z M70,32 Q71,37 76,38 Q71,39 70,44 Q69,39 64,38 Q69,37 70,32 Z" />
</vector>
