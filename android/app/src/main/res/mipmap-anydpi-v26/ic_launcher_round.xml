<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/brand" />
    <foreground android:drawable="@drawable/logo" />
    <monochrome android:drawable="@drawable/logo" />
</adaptive-icon>
