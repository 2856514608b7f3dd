<resources>
    <string name="app_name">Keyloft</string>
</resources>
