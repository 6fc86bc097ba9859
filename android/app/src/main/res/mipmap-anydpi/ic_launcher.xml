<!-- For Android 7, which has no adaptive icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="36"
    android:viewportHeight="36">
    <path android:fillColor="@color/launcher_background" android:pathData="M18 1.5A16.5 16.5 0 0 1 18 34.5A16.5 16.5 0 0 1 18 1.5Z" />
    <group android:translateX="6" android:translateY="6">
        <path android:fillColor="#FFFFFF" android:pathData="@string/leaf_path" />
    </group>
</vector>
