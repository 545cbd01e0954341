<resources>
    <string name="app_name">Aisleworks</string>
</resources>
