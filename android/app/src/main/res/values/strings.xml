<resources>
    <string name="app_name">Plusminute</string>
</resources>
