<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="54"
    android:viewportHeight="54">
    <group android:translateX="15" android:translateY="15">
        <path android:fillColor="@color/primary" android:pathData="@string/leaf_path" />
    </group>
</vector>
