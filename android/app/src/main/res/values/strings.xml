<resources>
    <string name="app_name">Redoleaf</string>
</resources>
