<resources>
    <string name="app_name" translatable="false">Storage Cleaner</string>
</resources>
