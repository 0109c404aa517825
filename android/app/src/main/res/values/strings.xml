<resources>
    <string name="app_name">Scutewise</string>
</resources>
