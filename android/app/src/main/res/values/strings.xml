<resources>
    <string name="app_name">Caskline</string>
</resources>
